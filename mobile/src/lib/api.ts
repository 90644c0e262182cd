import { account, forgetAccount, renew, type Tokens } from './account';
import {
  ApiError,
  exchange,
  succeeded,
  type Answer,
  type CallOptions,
  type Method,
} from './http';
import { toast } from './prompts';

/** Calls the server as whoever is signed in. Throws `ApiError` on a refusal. */
export async function send(
  method: Method,
  path: string,
  options: CallOptions = {},
): Promise<Answer> {
  const callAs = (tokens: Tokens | null) =>
    exchange(method, path, {
      ...options,
      headers: {
        ...options.headers,
        ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
      },
    });

  const { tokens } = account.get();
  let answer = await callAs(tokens);
  if (answer.status === 401 && tokens) {
    await renew(tokens);
    const renewed = account.get().tokens;
    answer = await callAs(renewed);
    if (answer.status === 401 && renewed && renewed === account.get().tokens) {
      await forgetAccount({ expired: true });
    }
  }
  if (answer.status === 403) {
    toast('Not allowed: only editors can change the guide.', 'error');
  }
  if (!succeeded(answer)) {
    throw new ApiError(answer);
  }
  return answer;
}

/** `send`, for a route that answers JSON. */
export const request = async <T>(
  method: Method,
  path: string,
  options?: CallOptions,
): Promise<T> => JSON.parse((await send(method, path, options)).text);
