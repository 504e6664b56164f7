import sharp from 'sharp';

import * as factories from '../../dev/factories/index.js';
import { collectFromAreas } from '../../functions/areas.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { handlePaymentWebhook } from '../../functions/gateways/handlePaymentWebhook.js';
import { OperationError } from '../../src/domain/errors.js';
import { createIdToken } from '../support/createIdToken.js';
import { createTestContext, listDocuments } from '../support/createTestContext.js';
import { createInvalidInputs, createUnusualInputs } from './inputVariants.js';
import { ACTORS } from './operationTable.js';

/** `[function name, request, (fixture) => its fields, the status for each of ACTORS]`. */
// prettier-ignore
const HTTP_TABLE = [
  ['backOffice', 'its root', () => ({ path: '/' }), [302, 302, 302, 302, 302]],
  ['getCoursePage', 'a published course', ({ course }) => ({ path: `/${course.id}` }), [200, 200, 200, 200, 200]],
  ['getCoursePage', 'a draft', ({ draft }) => ({ path: `/${draft.id}` }), [404, 404, 404, 404, 404]],
  ['getInvoicePdf', 'an invoice', ({ order }) => ({ path: `/${order.id}` }), [401, 403, 200, 200, 200]],
  ['getPhoto', 'a photo', ({ photo }) => ({ path: `/${photo.id}/small` }), [200, 200, 200, 200, 200]],
  ['paymentWebhook', 'an unsigned event', () => ({ method: 'POST', rawBody: '{}' }), [400, 400, 400, 400, 400]],
];
const INVALID_PATHS = ['/__name__', '/..', '/a/../b/small', '/%00', `/${'x'.repeat(2000)}/small`];

const httpHandlers = collectFromAreas('httpHandlers').set('paymentWebhook', handlePaymentWebhook);
const create = { width: 8, height: 8, channels: 3, background: 'red' };
const PHOTO_BASE64 = (await sharp({ create }).jpeg().toBuffer()).toString('base64');

let context;
let fixture;

beforeAll(async () => {
  context = createTestContext();
  const course = await factories.createPublishedCourse(context);
  const order = await factories.createPaidOrder(context, { course });
  fixture = {
    course,
    order,
    draft: await factories.createDraftCourse(context, { leader: course.leader }),
    photo: await factories.uploadPhoto(context, course.leader, PHOTO_BASE64),
    actors: {
      guest: null,
      stranger: await factories.createUser(context),
      owner: course.leader,
      counterparty: order.buyer,
      admin: await factories.createAdmin(context),
    },
  };
});

/** Calls a handler with the subset of Express that the handlers use. */
async function requestStatus(name, actor, requestFields) {
  let statusCode = 200;
  const setStatus = (code) => {
    statusCode = code;
    return response;
  };
  const response = {
    set: () => response,
    status: setStatus,
    sendStatus: setStatus,
    redirect: () => setStatus(302),
    send() {},
    end() {},
  };
  const headers = actor ? { authorization: `Bearer ${createIdToken(context, actor)}` } : {};
  const request = { method: 'GET', headers, acceptsLanguages: () => 'en', ...requestFields };
  await httpHandlers.get(name)(context, request, response);
  return statusCode;
}

/** Returns 'accepted' or the error code, and rethrows an error that has no code. */
async function tryUpload(actor, base64) {
  try {
    await factories.uploadPhoto(context, actor, base64);
    return 'accepted';
  } catch (error) {
    if (error instanceof OperationError) return error.code;
    throw error;
  }
}

test('covers every function that a client can reach', () => {
  const reachableNames = Object.entries(createFunctions({ getContext: () => context }))
    .filter(([, { __endpoint }]) => __endpoint.httpsTrigger || __endpoint.callableTrigger)
    .map(([name]) => name);

  expect(new Set(reachableNames)).toEqual(
    new Set(['executeOperation', 'uploadPhoto', ...HTTP_TABLE.map(([name]) => name)]),
  );
});

test.each(HTTP_TABLE)('%s answers each actor for %s', async (name, _, createRequest, expected) => {
  const statusCodes = [];
  for (const actorName of ACTORS) {
    statusCodes.push(await requestStatus(name, fixture.actors[actorName], createRequest(fixture)));
  }

  expect(statusCodes).toEqual(expected);
});

test.each(['backOffice', 'getCoursePage', 'getInvoicePdf', 'getPhoto'])(
  '%s answers invalid paths with status 404',
  async (name) => {
    const statusCodes = await Promise.all(
      INVALID_PATHS.map((path) => requestStatus(name, fixture.actors.admin, { path })),
    );

    expect(statusCodes).toEqual([404, 404, 404, 404, 404]);
  },
);

describe('uploadPhoto', () => {
  test('accepts every actor but a guest', async () => {
    const outcomes = await Promise.all(
      ACTORS.map((actorName) => tryUpload(fixture.actors[actorName], PHOTO_BASE64)),
    );

    expect(outcomes).toEqual(['unauthenticated', 'accepted', 'accepted', 'accepted', 'accepted']);
  });

  test('refuses generated bad input and stores nothing', async () => {
    const user = await factories.createUser(context);
    const input = { base64: PHOTO_BASE64 };
    const outcomes = new Set();
    for (const variant of [...createInvalidInputs(input), ...createUnusualInputs(input)]) {
      outcomes.add(await tryUpload(user, variant.input.base64));
    }

    expect([...outcomes]).toEqual(['photo-unreadable']);
    expect(await listDocuments(context, 'photos', { ownerId: user.id })).toEqual([]);
  });
});
