const PAYLOAD = { id: 'push-1', title: 'New course', body: 'Glazing lab', path: '/course/glazing' };

/**
 * The tests that every server PushGateway must pass. `createFixture()` returns `{ gateway, sandbox }`,
 * where `sandbox.getMessages(userId)` lists the payloads that reached the user's device.
 */
export function describePushGatewayContract(name, createFixture) {
  describe(`PushGateway contract: ${name}`, () => {
    let gateway;
    let sandbox;

    beforeEach(async () => {
      ({ gateway, sandbox } = await createFixture());
    });

    test('delivers the payload to its user only', async () => {
      await gateway.send('user-1', PAYLOAD);

      expect(await sandbox.getMessages('user-1')).toEqual([PAYLOAD]);
      expect(await sandbox.getMessages('user-2')).toEqual([]);
    });

    test('delivers a repeated payload id once', async () => {
      await gateway.send('user-1', PAYLOAD);

      await gateway.send('user-1', PAYLOAD);

      expect(await sandbox.getMessages('user-1')).toHaveLength(1);
    });
  });
}
