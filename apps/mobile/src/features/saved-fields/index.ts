export { onField, useSavedFields, type SavedField } from './fields-slice';
