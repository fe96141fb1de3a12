// Apart from the main entry, so that the app starts and punches without loading the validator.
export * as fields from './actions/fields.ts';
export { validate } from './actions/fields.ts';
export { actionInputs } from './actions/inputs.ts';
export { authInputs } from './auth/schemas.ts';
export { actionEnvelope, syncRequest } from './sync/schemas.ts';
export { language } from './team/schemas.ts';
