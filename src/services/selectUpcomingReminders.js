// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

export function selectUpcomingReminders(reminders, now) {
  return reminders
    .filter((reminder) => reminder.date > now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_REMINDER_COUNT);
}
