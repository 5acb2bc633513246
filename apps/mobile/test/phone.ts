/** What the stand-ins for the phone's own modules hold. Each test starts with a new phone. */
export const phone = {
  locale: 'en-IN',
  hasNetwork: true,
  keychain: new Map(),
  networkListeners: new Set(),
};

export function resetPhone() {
  phone.locale = 'en-IN';
  phone.hasNetwork = true;
  phone.keychain.clear();
}
