import { screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';

import { listWageRates } from '@/core/labour/wage-rates';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import { backgroundApp } from '@test/support/app-state';
import { insertZone } from '@test/support/factories';
import { pickDate } from '@test/support/fake-date-picker';
import { openInterceptedConnection, pauseStatements } from '@test/support/intercepted-connection';
import { insertAttendance, insertWorker } from '@test/support/labour-factories';
import { insertAdvance } from '@test/support/payroll-factories';
import { navigateTo, renderApp } from '@test/support/render-app';
import { createTestContext } from '@test/support/test-context';

// Every component of the sheet renders a Text, so these calls show which components rendered.
const mockRecordText = jest.fn();
jest.mock('@/ui/text', () => {
  const { Text } = jest.requireActual('@/ui/text');
  return {
    Text: (props) => {
      mockRecordText(props.children);
      return <Text {...props} />;
    },
  };
});

const findButton = (name) => screen.findByRole('button', { name });
const findRadio = (name) => screen.findByRole('radio', { name });

function listRows(context, table) {
  return context.database.selectFrom(table).selectAll().execute();
}

async function createFarm() {
  const context = await createTestContext();
  const north = await insertZone(context, { name: 'North field' });
  const river = await insertZone(context, { name: 'River field' });
  const ramesh = await insertWorker(context, { name: 'Ramesh', zoneId: north.id });
  const sita = await insertWorker(context, { name: 'Sita', zoneId: river.id });
  return { context, north, river, ramesh, sita };
}

async function selectZone(user, name) {
  await user.press(await findButton(/^Zone:/));
  await user.press(await findRadio(name));
}

describe('attendance sheet', () => {
  test('saves the other marks after a marked worker is deleted', async () => {
    const { context, ramesh, sita } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await user.press(await findButton('Mark all present'));
    await deleteMaster(context, { table: 'people', id: sita.id });

    await user.press(await findButton(/^Save/));

    await waitFor(async () =>
      expect(await listRows(context, 'attendance')).toMatchObject([{ personId: ramesh.id }]),
    );
  });

  test('saves a status and overtime, and fills only the unmarked rows', async () => {
    const { context, ramesh, sita } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });

    await user.press(await findRadio('Ramesh: Half day'));
    await user.press(await findButton('Ramesh: Overtime'));
    await user.press(await findRadio('2 h'));
    await user.press(await findButton('Mark all present'));
    await user.press(await findButton('Save day'));

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.getByText('₹800 earned')).toBeOnTheScreen();
    expect(await listRows(context, 'attendance')).toMatchObject([
      { personId: ramesh.id, date: '2026-04-30', status: 'half', overtimeMinutes: 120 },
      { personId: sita.id, date: '2026-04-30', status: 'present', overtimeMinutes: 0 },
    ]);
  });

  test('keeps unsaved marks across a change of zone and of segment', async () => {
    const { context, north, river } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await user.press(await findRadio('Ramesh: Absent'));

    await selectZone(user, /River field/);
    await user.press(await findRadio('Sita: Leave'));
    await user.press(screen.getByRole('tab', { name: 'Payroll' }));
    await user.press(await findButton('Review'));
    await user.press(await findButton('Save day'));

    await screen.findByText('Saved');
    expect(await listRows(context, 'attendance')).toMatchObject([
      { status: 'absent', zoneId: north.id },
      { status: 'leave', zoneId: river.id },
    ]);
  });

  test('opens on the date of the unsaved marks after a restart, and saves them', async () => {
    const { context, ramesh } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour?date=2026-04-28' });
    await user.press(await findRadio('Ramesh: Half day'));
    await screen.unmount();

    await renderApp(context, { url: '/labour' });

    expect(await findRadio('Ramesh: Half day')).toBeChecked();
    expect(screen.getByText(/^Your marks for 28 Apr are not saved yet/)).toBeOnTheScreen();
    expect(await listRows(context, 'attendance')).toEqual([]);
    await user.press(await findButton('Save day'));
    await screen.findByText('0 of 2 marked');
    expect(screen.queryByText(/^Your marks/)).toBeNull();
    expect(await listRows(context, 'attendance')).toMatchObject([
      { personId: ramesh.id, date: '2026-04-28', status: 'half' },
    ]);
  });

  test('warns of unsaved marks when another tab opens', async () => {
    const { context } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await user.press(await findRadio('Ramesh: Absent'));

    await user.press(screen.getByRole('tab', { name: 'History' }));

    expect(await screen.findByText('Attendance for 30 Apr is not saved.')).toBeOnTheScreen();
  });

  test('changes the date only after the user agrees to discard unsaved marks', async () => {
    const { context } = await createFarm();
    const { user, services } = await renderApp(context, { url: '/labour' });
    await user.press(await findRadio('Ramesh: Absent'));

    services.confirm.mockResolvedValueOnce(false);
    await user.press(await findButton('Previous day'));
    expect(await findRadio('Ramesh: Absent')).toBeChecked();
    await user.press(await findButton('Previous day'));

    expect(await findButton('Yesterday, 29 Apr')).toBeOnTheScreen();
    expect(await findRadio('Ramesh: Absent')).not.toBeChecked();
  });

  test('returns from a selected date to today on the next day', async () => {
    const { context } = await createFarm();
    await renderApp(context, { url: '/labour?date=2026-04-20' });
    await findButton('Mon, 20 Apr');

    await backgroundApp(context.clock, 24 * 60);

    expect(await findButton('Today, 1 May')).toBeOnTheScreen();
  });

  test('closes the sheet of a mark when the day changes under it', async () => {
    const { context } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await user.press(await findButton('Ramesh: Overtime'));
    await findRadio('2 h');

    await backgroundApp(context.clock, 24 * 60);

    await findButton('Today, 1 May');
    await waitFor(() => expect(screen.queryByRole('radio', { name: '2 h' })).not.toBeOnTheScreen());
  });

  test('offers no row of the previous date while another date loads', async () => {
    const connection = openInterceptedConnection();
    const context = await createTestContext({}, connection);
    await insertWorker(context, { name: 'Ramesh' });
    const { user } = await renderApp(context, { url: '/labour' });
    await findRadio('Ramesh: Present');
    const resumeStatements = pauseStatements(connection);

    await user.press(await findButton('Previous day'));

    await findButton(/^Yesterday/);
    expect(screen.queryByRole('radio', { name: 'Ramesh: Present' })).not.toBeOnTheScreen();
    resumeStatements();
    await findRadio('Ramesh: Present');
  });

  test('moves a worker who is marked in another zone on request', async () => {
    const { context, north, river, ramesh } = await createFarm();
    await insertAttendance(context, ramesh.id, '2026-04-30', { zoneId: river.id });
    const { user } = await renderApp(context, { url: '/labour' });
    await selectZone(user, /North field/);
    expect(await screen.findByText('Present in River field')).toBeOnTheScreen();

    await user.press(await findButton('Ramesh: Move here'));
    await user.press(await findButton('Save day'));

    await screen.findByText('Saved');
    expect(await listRows(context, 'attendance')).toMatchObject([{ zoneId: north.id }]);
  });

  test('keeps the marks when saving fails', async () => {
    const { context } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await user.press(await findRadio('Ramesh: Absent'));
    await sql`pragma query_only = on`.execute(context.database);

    await user.press(await findButton('Save day'));

    expect(await screen.findByText('Could not save; nothing was changed.')).toBeOnTheScreen();
    expect(await findRadio('Ramesh: Absent')).toBeChecked();
  });

  test('warns when an unsaved mark cannot be stored, and keeps it on the sheet', async () => {
    const { context } = await createFarm();
    const { user } = await renderApp(context, { url: '/labour' });
    await sql`pragma query_only = on`.execute(context.database);

    await user.press(await findRadio('Ramesh: Absent'));

    expect(await screen.findByText(/^The phone could not store your marks/)).toBeOnTheScreen();
    expect(await findRadio('Ramesh: Absent')).toBeChecked();
  });

  test('adds the first worker of a farm that has no zone', async () => {
    const { user } = await renderApp(await createTestContext(), { url: '/labour' });

    await user.press(await findButton('Add worker'));
    await user.paste(await screen.findByLabelText('Name'), 'Gopal');
    await user.paste(screen.getByLabelText('Daily wage'), '400');
    await user.press(await findButton('Save'));

    expect(await findRadio('Gopal: Present')).toBeOnTheScreen();
    expect(screen.getByText('₹400 a day')).toBeOnTheScreen();
  });

  test('marking one worker of 500 re-renders only the controls of that row and the count', async () => {
    const context = await createTestContext();
    for (let index = 100; index < 600; index += 1) {
      await insertWorker(context, { name: `Worker ${index}`, dailyWage: null });
    }
    const { user } = await renderApp(context, { url: '/labour' });
    const statusButton = await findRadio('Worker 101: Present');
    await screen.findByText('0 of 500 marked');
    mockRecordText.mockClear();

    await user.press(statusButton);

    const rowTexts = ['Overtime', 'Present', 'Half day', 'Absent', 'Leave'];
    const countTexts = ['1 of 500 marked', '499 unmarked · ₹0 earned', 'Save day'];
    expect(mockRecordText.mock.calls.flat()).toEqual([...rowTexts, ...countTexts]);
  });
});

describe('wages', () => {
  test('the person form saves a changed wage from the chosen date, with the prefilled overtime rate', async () => {
    const { context, sita } = await createFarm();
    const { user } = await renderApp(context, { url: `/masters/edit?table=people&id=${sita.id}` });

    await user.paste(await screen.findByLabelText('Daily wage'), '450');
    await user.press(await findButton(/^From which date\?/));
    await pickDate('2026-04-09');
    await user.press(await findButton('Save'));

    await waitFor(async () =>
      expect(await listWageRates(context, sita.id)).toMatchObject([
        { dailyWage: 400_00, overtimeRate: 100_00 },
        { dailyWage: 450_00, overtimeRate: 112_50, effectiveFrom: '2026-04-09' },
      ]),
    );
  });

  test('a changed daily wage leaves an overtime rate that the user entered', async () => {
    const { context, sita } = await createFarm();
    const { user } = await renderApp(context, { url: `/workers/${sita.id}` });
    await user.press(await findButton('Change wage'));

    await user.paste(await screen.findByLabelText('Overtime per hour'), '60');
    await user.paste(screen.getByLabelText('Daily wage'), '450');
    await user.press(await findButton('Save'));

    expect(await findButton(/₹450 a day.*Overtime ₹60 an hour/s)).toBeOnTheScreen();
  });
});

describe('worker page', () => {
  test('shows what the worker gets and owes', async () => {
    const { context, ramesh } = await createFarm();
    await insertAttendance(context, ramesh.id, { start: '2026-04-27', end: '2026-04-29' });
    await insertAdvance(context, { personId: ramesh.id, amount: 5_000_00 });
    const { user } = await renderApp(context, { url: '/labour' });

    await user.press(await findButton('Ramesh'));

    expect(await findButton('28 Apr: Present')).toBeOnTheScreen();
    expect(screen.getByText('₹1,200 earned, not yet in a finalised payroll')).toBeOnTheScreen();
    expect(screen.getByText('Owes after wages').parent.parent).toHaveTextContent(/₹3,800\.00/);
  });

  test('a calendar day opens the attendance sheet of that date', async () => {
    const { context, ramesh } = await createFarm();
    const { user } = await renderApp(context, { url: '/history' });
    await screen.findByRole('tab', { name: 'Labour' });
    await navigateTo(`/workers/${ramesh.id}`);

    await user.press(await findButton('20 Apr: Unmarked'));

    expect(await findButton('Mon, 20 Apr')).toBeOnTheScreen();
  });

  test('adds piece work in the zone of the worker', async () => {
    const { context, north, ramesh } = await createFarm();
    const { user } = await renderApp(context, { url: `/workers/${ramesh.id}` });
    await user.press(await findButton('Add extra pay'));

    await user.paste(await screen.findByLabelText('Quantity'), '120');
    await user.paste(screen.getByLabelText('Rate for one unit'), '5');
    await user.paste(screen.getByLabelText('Reason'), 'Picking chillies');
    await user.press(await findButton('Save'));

    expect(await findButton(/Picking chillies.*120 × ₹5/s)).toBeOnTheScreen();
    expect(await listRows(context, 'extraPay')).toMatchObject([{ amount: 600_00, zoneId: north.id }]);
  });
});
