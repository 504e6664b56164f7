import {
  createPublishedCourse,
  createReport,
  createVerifiedLeader,
} from '../../../dev/factories/index.js';
import { readDocument } from '../../../functions/firestore/documents.js';
import { confirmOperation } from './backOfficeSteps.js';
import { setUpBackOffice } from './setUpBackOffice.js';

const { context, getAdmin, openPage } = setUpBackOffice();

async function openCourseReport() {
  const course = await createPublishedCourse(context);
  const report = await createReport(context, {
    reporter: getAdmin(),
    targetType: 'course',
    target: course,
  });
  return { course, report, page: await openPage(`/reports/${report.id}`) };
}

describe('verifications', () => {
  test('approving a verification verifies the seller', async () => {
    const verification = { legalName: 'Review Studio' };
    const seller = await createVerifiedLeader(context, { verification });
    const page = await openPage('/verifications');

    await page.getByRole('link', { name: 'Review Studio' }).click();
    await confirmOperation(page, {
      label: 'Approve',
      reason: 'The register entry matches.',
      confirmLabel: 'Approve seller',
    });

    await page.getByRole('region', { name: 'Details' }).getByText('Verified').waitFor();
    expect(await readDocument(context, `users/${seller.id}`)).toMatchObject({
      verificationStatus: 'verified',
    });
  });

  test.each([
    ['Reject', 'rejected'],
    ['Suspend', 'suspended'],
  ])('%s gives the seller status %s and the reason', async (label, verificationStatus) => {
    const seller = await createVerifiedLeader(context);
    const page = await openPage(`/verifications/${seller.id}`);
    const reason = 'The tax number belongs to someone else.';

    await confirmOperation(page, { label, reason, confirmLabel: `${label} seller` });

    expect(await readDocument(context, `users/${seller.id}`)).toMatchObject({
      verificationStatus,
      verificationReason: reason,
    });
  });

  test('a decision requires a reason', async () => {
    const seller = await createVerifiedLeader(context);
    const page = await openPage(`/verifications/${seller.id}`);

    await page.getByRole('button', { name: 'Suspend' }).click();
    await page.getByRole('button', { name: 'Suspend seller' }).click();

    expect(await page.getByRole('dialog').innerText()).toContain('This is required.');
  });
});

describe('reports', () => {
  test('removing a reported course cancels it', async () => {
    const { course, page } = await openCourseReport();

    await confirmOperation(page, {
      label: 'Remove',
      reason: 'It is advertising.',
      confirmLabel: 'Remove content',
    });

    expect(await readDocument(context, `courses/${course.id}`)).toMatchObject({
      isRemoved: true,
      status: 'cancelled',
    });
  });

  test('dismissing a report keeps the course published', async () => {
    const { course, report, page } = await openCourseReport();

    await confirmOperation(page, {
      label: 'Dismiss',
      reason: 'It is a real course.',
      confirmLabel: 'Dismiss report',
    });

    expect((await readDocument(context, `reports/${report.id}`)).status).toBe('dismissed');
    expect((await readDocument(context, `courses/${course.id}`)).status).toBe('published');
  });
});
