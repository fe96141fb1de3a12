import { type } from 'arktype';
import { email, input, name } from '../actions/fields.ts';
import { limits } from '../actions/limits.ts';
import { industry, language, tier } from '../team/schemas.ts';

const secret = type('0 < string <= 500');

const newPassword = type('string')
  .atLeastLength(limits.shortestPassword)
  .atMostLength(limits.longestPassword);

export const authInputs = {
  register: input
    .merge({
      email,
      password: newPassword,
      displayName: name,
      language,
      'organisation?': input.merge({ name, tier, industry }),
      'inviteCode?': secret,
    })
    .narrow(
      ({ organisation, inviteCode }, check) =>
        (organisation === undefined) !== (inviteCode === undefined) ||
        check.reject({ path: ['organisation'], message: organisation ? 'invalid' : 'required' }),
    ),
  login: input.merge({ email, password: secret }),
  refresh: input.merge({ 'refreshToken?': secret }),
  magic: input.merge({ email }),
  magicSignIn: input.merge({ token: secret, 'password?': newPassword }),
  invitation: input.merge({ inviteCode: secret }),
};

export type AuthInput<Name extends keyof typeof authInputs> = (typeof authInputs)[Name]['infer'];
