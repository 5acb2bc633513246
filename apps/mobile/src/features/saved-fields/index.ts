export { onField, useSavedFields, type SavedField } from './fields-slice';
export { SaveFieldRow } from './save-field-row';
export { SavedFields } from './saved-fields';
