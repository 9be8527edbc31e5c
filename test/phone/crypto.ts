jest.mock('expo-crypto', () => {
  const { randomUUID, randomBytes } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  };
});
