import { expectVirtualisedRows, getTagRow, LONG_APARTMENT_NUMBER, test } from './support/admin-phone';
import { checkScreen } from './support/check-screen';
import { expect } from './support/fixtures';
import {
  getButton,
  getHeading,
  getTab,
  getText,
  getToast,
  openTab,
  pressButton,
  pressDialogButton,
} from './support/phone';

async function pressMemberAction(page, displayName, action) {
  await pressButton(page, new RegExp(`^${displayName}`));
  await pressButton(page, `${action} ${displayName}`);
}

test('acceptance check 3: approval unlocks the app', async ({ environment, building, openPhone, openAdminTab }) => {
  const adminPage = await openAdminTab('Members');
  await expect(getHeading(adminPage, 'No other members yet')).toBeVisible();
  await checkScreen(adminPage, 'members-empty');

  const requester = await environment.claimUnit(building, { displayName: 'Cleo Marsh', apartmentNumber: 'apt. 12 b' });
  const requesterPage = await openPhone(requester);
  const card = adminPage.getByTestId('request-card');
  await expect(card).toContainText(await requesterPage.getByTestId('verification-code').innerText());
  await expect(card).toContainText(new RegExp(`Cleo Marsh.*\\d\\d:\\d\\d.*${requester.email}.*apt\\. 12 b`));
  await expect(card).toContainText('Already approved for this apartment: Ada Novak');
  await checkScreen(adminPage, 'members-request');

  await pressButton(adminPage, 'Approve Cleo Marsh');

  await expect(getButton(requesterPage, 'Open door')).toBeEnabled();
  await expect(card).toBeHidden();
  await expect(adminPage.getByTestId('member-row')).toContainText(['Administrator', 'Cleo MarshResident']);
  await openTab(requesterPage, 'History');
  await expect(getText(requesterPage, 'Member approved')).toBeVisible();
});

test('approves a mistaken rejection from the collapsed list', async ({
  environment,
  building,
  openPhone,
  openAdminTab,
}) => {
  const requester = await environment.claimUnit(building, {
    displayName: 'Cleo Marsh',
    apartmentNumber: LONG_APARTMENT_NUMBER,
  });
  const [adminPage, requesterPage] = await Promise.all([openAdminTab('Members'), openPhone(requester)]);

  await pressButton(adminPage, 'Reject Cleo Marsh');
  await expect(getHeading(requesterPage, 'Rejected')).toBeVisible();
  await expect(adminPage.getByTestId('request-card')).toBeHidden();

  await pressButton(adminPage, /^Rejected requests/);
  await expect(getButton(adminPage, 'Approve Cleo Marsh')).toBeEnabled();
  await checkScreen(adminPage, 'members-rejected');
  await pressButton(adminPage, 'Approve Cleo Marsh');
  await expect(getButton(requesterPage, 'Open door')).toBeEnabled();
});

test('changes the tabs on both phones after a transfer', async ({ resident, openPhone, openAdminTab }) => {
  const [adminPage, residentPage] = await Promise.all([openAdminTab('Members'), openPhone(resident)]);
  await expect(residentPage.getByRole('tab')).toHaveCount(3);

  await pressMemberAction(adminPage, 'Ben Okafor', 'Transfer admin to');
  await expect(getHeading(adminPage, 'Make Ben Okafor the administrator?')).toBeVisible();
  await checkScreen(adminPage, 'members-transfer');
  await pressDialogButton(adminPage, 'Transfer admin');

  await expect(adminPage.getByRole('tab')).toHaveText(['Home', 'History', 'Settings']);
  await expect(getButton(adminPage, 'Open door')).toBeEnabled();
  await expect(getTab(residentPage, 'Tags')).toBeVisible();
  await openTab(residentPage, 'Members');
  await expect(residentPage.getByTestId('member-row')).toContainText(['(you)Administrator', 'Ada NovakResident']);
});

test('removes a member with their tags, and tells their phone why', async ({
  environment,
  building,
  resident,
  openPhone,
  openAdminTab,
}) => {
  await environment.enrolTag(building, '04A1B2C3', 'Blue fob', resident.id);
  await environment.enrolTag(building, '04A1B2C3D4E5F6', 'Bike key', resident.id);
  await environment.enrolTag(building, 'ED0BA996', 'Spare');
  const [adminPage, residentPage] = await Promise.all([openAdminTab('Members'), openPhone(resident)]);
  await expect(getButton(residentPage, 'Open door')).toBeVisible();

  await pressMemberAction(adminPage, 'Ben Okafor', 'Remove');
  await expect(adminPage.getByRole('dialog')).toContainText(/2 tags will be removed too.*Bike key.*Blue fob/);
  await expect(adminPage.getByRole('dialog')).not.toContainText('Spare');
  await checkScreen(adminPage, 'members-remove');
  await pressDialogButton(adminPage, 'Remove');

  await expect(getToast(adminPage)).toContainText('Ben Okafor removed.');
  await expect(getHeading(residentPage, 'You no longer have access to Front door')).toBeVisible();
  await expect(adminPage.getByTestId('member-row')).toHaveCount(1);
  await expect.poll(() => building.simulator.getState().uids).toEqual(['ED0BA996']);
});

test("keeps a removed member's tags, and reviews them from Home", async ({
  environment,
  building,
  resident,
  openAdminTab,
}) => {
  await environment.enrolTag(building, '04A1B2C3', 'Handed back', resident.id);
  await environment.enrolTag(building, 'ED0BA996', 'Missing', resident.id);
  const page = await openAdminTab('Members');

  await pressMemberAction(page, 'Ben Okafor', 'Remove');
  await page.getByRole('checkbox', { name: 'Keep these tags' }).tap();
  await expect(page.getByRole('dialog')).toContainText('Their 2 tags will still open the door.');
  await pressDialogButton(page, 'Remove');
  await openTab(page, 'Home');
  await pressButton(page, /^2 tags to review/);
  await expect(getTagRow(page)).toContainText(['No holder', 'No holder']);
  await checkScreen(page, 'tags-review');

  await pressButton(page, 'Keep Handed back');
  await expect(getButton(page, 'Keep Handed back')).toBeHidden();
  await pressButton(page, 'Remove Missing');
  await pressDialogButton(page, 'Remove');

  await expect(getTab(page, 'Tags')).toHaveAccessibleName('Tags');
  await expect.poll(() => building.simulator.getState().uids).toEqual(['04A1B2C3']);
  await openTab(page, 'Home');
  await expect(getText(page, /to review/)).toBeHidden();
});

test('sorts, searches and virtualises 1,000 members', async ({ environment, building, openAdminTab }) => {
  await environment.query(
    `with new_users as (
       insert into users (email, display_name, password_hash, created_at)
       select 'member' || index || '@example.com', 'Member ' || index, '', now() from generate_series(1, 999) as index
       returning id, display_name)
     insert into memberships (unit_id, user_id, role, status, apartment_number, verification_code, requested_at)
     select $1, id, 'resident', 'approved', split_part(display_name, ' ', 2), '000000', now() from new_users`,
    [building.unitId],
  );
  const page = await openAdminTab('Members');
  const rows = page.getByTestId('member-row');

  await expect(getHeading(page, 'Approved members · 1,000')).toBeVisible();
  await expect(rows).toContainText([/Apartment 2$/, /Apartment 10$/, /Apartment 12B$/, /Apartment 13$/]);
  await pressButton(page, /^Member 9 /);
  await expect(getButton(page, 'Remove Member 9')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'members-expanded');
  await expectVirtualisedRows(page.getByTestId('member-list'), rows);

  await page.getByRole('searchbox').pressSequentially('apartment 12 B');
  await expect(rows.filter({ hasText: 'Ada Novak' })).toBeInViewport();
  await page.getByRole('searchbox').fill('987');
  await expect(rows).toHaveText([/^Member 987/]);
});
