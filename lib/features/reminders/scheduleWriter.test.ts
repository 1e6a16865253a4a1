import { createScheduleWriter } from './scheduleWriter';

const SCHEDULE = [{ id: 'a', triggerAt: new Date(0), title: 'Title', body: 'Body', path: '/' }];

function createWriter(replaceScheduled) {
  const reportError = jest.fn();
  const services = { notifications: { replaceScheduled }, errorReporter: { reportError } };
  return { writeSchedule: createScheduleWriter(services), reportError };
}

it('starts a write only after the previous one has ended', async () => {
  const events = [];
  const { writeSchedule } = createWriter(async (schedule) => {
    events.push(`start ${schedule.length}`);
    await new Promise((resolve) => setImmediate(resolve));
    events.push(`end ${schedule.length}`);
  });

  await Promise.all([writeSchedule(SCHEDULE), writeSchedule([])]);

  expect(events).toEqual(['start 1', 'end 1', 'start 0', 'end 0']);
});

it('skips an unchanged schedule', async () => {
  const replaceScheduled = jest.fn();
  const { writeSchedule } = createWriter(replaceScheduled);

  await writeSchedule(SCHEDULE);
  await writeSchedule([...SCHEDULE]);

  expect(replaceScheduled).toHaveBeenCalledTimes(1);
});

it('reports a failed write and does not skip its retry', async () => {
  const replaceScheduled = jest.fn().mockRejectedValueOnce(new Error('Unavailable'));
  const { writeSchedule, reportError } = createWriter(replaceScheduled);

  await writeSchedule(SCHEDULE);
  await writeSchedule(SCHEDULE);

  expect(reportError).toHaveBeenCalledWith({ area: 'notifications', code: 'scheduleFailed' });
  expect(replaceScheduled).toHaveBeenCalledTimes(2);
});
