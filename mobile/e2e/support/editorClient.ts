import { RESOURCES } from '@park-guide/core';
import { emailOf, PASSWORD } from '../../src/testing/fakeApi/accounts';
import { fixtures } from '../../src/testing/fakeApi/fixtures';

/** The API as an editor, for setting a scene. */
export async function editorClient(url) {
  const headers = {};

  async function call(method, path, body) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...headers,
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      throw new Error(`${method} ${path}: ${await response.text()}`);
    }
    return response.status === 204 ? undefined : response.json();
  }

  const { accessToken } = await call('POST', '/auth/login', {
    email: emailOf('editor'),
    password: PASSWORD,
  });
  headers.Authorization = `Bearer ${accessToken}`;

  const list = resource => call('GET', `/${resource}?include=drafts`);

  return {
    call,
    list,
    /** Creates a published record, filling in what the journey does not care about. */
    add: (resource, values = {}) =>
      call('POST', `/${resource}`, {
        ...fixtures[resource],
        published: true,
        ...values,
      }),
    /** `owner` is `{postId}` or `{exhibitionId}`. */
    upload(owner, bytes) {
      const form = new FormData();
      Object.entries(owner).forEach(([name, id]) => form.append(name, id));
      form.append('file', new Blob([bytes]), 'upload');
      return call('POST', '/media', form);
    },
    async deleteEverything() {
      for (const resource of RESOURCES) {
        for (const { id } of await list(resource)) {
          await call('DELETE', `/${resource}/${id}`);
        }
      }
    },
  };
}
