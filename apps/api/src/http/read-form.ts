import { LIMITS } from '@farm/shared';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { Refusal, tooLarge } from './refusal';

/** Refuses as soon as the limit is passed. `toBuffer` alone would wait for the rest of the file. */
function contentOf(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(tooLarge(LIMITS.licenceBytes)));
    part.toBuffer().then(resolve, reject);
  });
}

/** The parser skips an overlong field, or bytes outside any part, for as long as they come. */
function overflowOf({ raw }: FastifyRequest): Promise<never> {
  let room = LIMITS.licenceBytes + LIMITS.jsonBytes;
  return new Promise((_, reject) => {
    raw.on('data', ({ length }: Buffer) => {
      room -= length;
      if (room < 0) reject(tooLarge(LIMITS.licenceBytes));
    });
  });
}

/** A damaged form is the sender's fault. */
async function partsOf(request: FastifyRequest): Promise<Map<string, unknown>> {
  const form = new Map<string, unknown>();
  const limits = {
    fileSize: LIMITS.licenceBytes,
    files: 1,
    fields: 16,
    fieldSize: LIMITS.jsonBytes,
  };
  try {
    for await (const part of request.parts({ limits })) {
      form.set(part.fieldname, part.type === 'file' ? await contentOf(part) : part.value);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge(LIMITS.licenceBytes)
      : new Refusal('bad_input', { field: 'body' });
  }
  return form;
}

/** A multipart body's parts by name, a file as a Buffer. */
export async function readForm(request: FastifyRequest): Promise<Map<string, unknown>> {
  if (!request.isMultipart()) throw new Refusal('bad_input', { field: 'Content-Type' });
  return Promise.race([partsOf(request), overflowOf(request)]);
}
