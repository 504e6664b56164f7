import { createLongTextCourse } from '../longText.js';

async function arrangeNewLeader({ context, factories }) {
  return { login: await factories.createUser(context, { roles: ['leader'] }) };
}

async function arrangeOffers({ context, factories }) {
  const course = await factories.createPublishedCourse(context);
  const { leader } = course;
  await factories.createPass(context, { course, visits: 5, priceCents: 9000, active: false });
  await factories.createPassPurchase(context, {
    pass: await factories.createPass(context, { course }),
  });
  await factories.createDiscountCode(context, { leader, code: 'AUTUMN', validUntil: '2025-11-30' });
  await factories.createDiscountCode(context, { leader, code: 'FRIEND', amountOffCents: 500 });
  const discountCode = await factories.createDiscountCode(context, { leader, maxUses: 20 });
  await factories.createPaidOrder(context, { course, discountCode });
  return { login: leader };
}

async function arrangeLongOffers({ context, factories }) {
  const course = await createLongTextCourse({ context, factories });
  const { leader } = course;
  await factories.createPass(context, {
    course,
    visits: 100,
    validDays: 1095,
    priceCents: 499_999,
  });
  await factories.createDiscountCode(context, {
    leader,
    code: 'WINTERWORKSHOPWOCHENENDE2035-A',
    amountOffCents: 499_999,
    maxUses: 100_000,
    validUntil: '2035-09-30',
  });
  return { login: leader };
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

export default [
  { name: 'passes', path: '/offers', arrange: arrangeOffers },
  { name: 'passes-empty', path: '/offers', arrange: arrangeNewLeader },
  { name: 'codes', path: '/offers?tab=codes', arrange: arrangeOffers },
  { name: 'codes-empty', path: '/offers?tab=codes', arrange: arrangeNewLeader },
  ...['loading', 'error', 'offline'].map((state) => ({
    name: state,
    path: '/offers',
    login: 'leader',
    state,
  })),
  { name: 'passes-long-text', path: '/offers', arrange: arrangeLongOffers },
  { name: 'codes-long-text', path: '/offers?tab=codes', arrange: arrangeLongOffers },
  { name: 'pass-loading', path: '/offers/pass?id=unknown', login: 'leader', state: 'loading' },
  { name: 'code-error', path: '/offers/code?id=unknown', login: 'leader', state: 'error' },
  {
    name: 'pass-course',
    path: '/offers/pass',
    login: 'leader',
    steps: ({ page, t }) => pressButton(page, t('offers:passes.course')),
  },
  {
    name: 'pass-course-empty',
    path: '/offers/pass',
    arrange: arrangeNewLeader,
    steps: ({ page, t }) => pressButton(page, t('offers:passes.course')),
  },
  {
    name: 'pass-edit',
    path: '/offers',
    arrange: arrangeOffers,
    steps: ({ page }) => pressButton(page, /\b10\b/),
  },
  {
    name: 'code-invalid',
    path: '/offers/code',
    login: 'leader',
    steps: ({ page, t }) => pressButton(page, t('offers:codes.save')),
  },
  {
    name: 'code-edit',
    path: '/offers?tab=codes',
    arrange: arrangeOffers,
    steps: ({ page }) => pressButton(page, /FRIEND/),
  },
];
