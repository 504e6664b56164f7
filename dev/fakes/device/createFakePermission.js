/** A permission whose prompt is always accepted; as on a phone, a denied one does not prompt. */
export function createFakePermission(initialStatus) {
  let status = initialStatus;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return status;
    },
    setPermission(newStatus) {
      status = newStatus;
    },
  };
}
