import { DURATIONS, MINUTE } from '@farm/shared';
import type { DriverProfile } from '@farm/shared/contracts';
import { api } from '@/api';
import { toFormPart } from '@/platform/files';
import { TEXT_PARTS, type Application } from './application-slice';

/** A PDF on a weak signal needs far longer than an ordinary call. */
const UPLOAD_TIMEOUT = 3 * MINUTE;

function formOf(application: Application): FormData {
  const form = new FormData();
  for (const part of TEXT_PARTS) form.append(part, application[part].trim());
  form.append('machineTypes', application.machineTypes.join(','));
  if (application.licence) form.append('licence', toFormPart(application.licence));
  return form;
}

export const { useSendApplicationMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sendApplication: build.mutation<DriverProfile, Application>({
      query: (application) => ({
        url: '/drivers/me',
        method: 'POST',
        body: formOf(application),
        timeout: application.licence ? UPLOAD_TIMEOUT : DURATIONS.call,
      }),
    }),
  }),
});
