const items = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = jest.fn(
  async ({ service }) => items.get(service) ?? false,
);
export const resetGenericPassword = async ({ service }) =>
  items.delete(service);
export async function setGenericPassword(
  username,
  password,
  { service, storage },
) {
  items.set(service, { username, password, service, storage });
  return { service, storage };
}
