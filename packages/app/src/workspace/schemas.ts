import './jitless.ts';

export { actionInputs, validate } from '@worktime/domain/schemas';
