import {
  getDayIndex,
  isTimeOfDay,
  listTicks,
  TICKS_PER_DAY,
  TICKS_PER_HOUR,
} from './wallClock';

const INTERVAL_DAYS = { daily: 1, every2: 2, weekly: 7 };

const SEARCH_RANGE_TICKS = 3 * TICKS_PER_DAY;

/**
 * Predicts the reminders that one team delivers. It imports nothing from the app and builds no
 * schedule: it steps through time, and decides at each tick whether a reminder is due.
 */
export class TeamOracle {
  stretch = null;
  prayedDays = new Set();
  undeliveredTicks = [];
  deliveredTicks = [];

  constructor(now, timeZone) {
    this.now = now;
    this.timeZone = timeZone;
  }

  getDay(tick) {
    return getDayIndex(tick, this.timeZone);
  }

  listNearbyTicks() {
    return listTicks(
      this.now - SEARCH_RANGE_TICKS,
      this.now + SEARCH_RANGE_TICKS,
    );
  }

  isActive(tick) {
    return this.stretch !== null && this.getDay(tick) <= this.stretch.endDay;
  }

  isReminderTime(tick) {
    return isTimeOfDay(tick, this.timeZone, this.stretch.timeOfDay);
  }

  findReminderTick(day) {
    return this.listNearbyTicks().find(
      (tick) => this.getDay(tick) === day && this.isReminderTime(tick),
    );
  }

  isDue(tick) {
    const day = this.getDay(tick);
    if (!this.isActive(tick) || this.prayedDays.has(day)) {
      return false;
    }
    const { startDay, cadence, snoozeTick, lastRemindedDay } = this.stretch;
    if (tick <= snoozeTick) {
      return tick === snoozeTick;
    }
    const isPlanned =
      day >= startDay && (day - startDay) % INTERVAL_DAYS[cadence] === 0;
    const isRepeated = tick > this.now && day <= lastRemindedDay;
    return isPlanned && !isRepeated && this.isReminderTime(tick);
  }

  startStretch({ lengthDays, cadence, timeOfDay }) {
    if (!this.isActive(this.now)) {
      const startDay = this.getDay(this.now);
      this.stretch = {
        startDay,
        endDay: startDay + lengthDays - 1,
        cadence,
        timeOfDay,
        snoozeTick: 0,
        lastRemindedDay: 0,
      };
    }
  }

  endStretch() {
    if (this.isActive(this.now)) {
      this.stretch = null;
      this.undeliveredTicks = [];
    }
  }

  recordPrayer() {
    this.prayedDays.add(this.getDay(this.now));
    this.undeliveredTicks = [];
    if (this.stretch) {
      this.stretch.snoozeTick = 0;
    }
  }

  snoozeReminder(option, reminderTick) {
    const snoozeTick =
      option === 'oneHour'
        ? Math.max(this.now, reminderTick) + TICKS_PER_HOUR
        : this.listNearbyTicks().find(
            (tick) =>
              tick > this.now &&
              this.getDay(tick) > this.getDay(reminderTick) &&
              this.isReminderTime(tick),
          );
    if (this.isActive(snoozeTick)) {
      this.stretch.snoozeTick = snoozeTick;
      this.undeliveredTicks = [];
    }
  }

  snoozeToday(option) {
    const dueTicks = this.listNearbyTicks().filter(
      (tick) => this.getDay(tick) === this.getDay(this.now) && this.isDue(tick),
    );
    if (dueTicks.length > 0) {
      const nextTick = dueTicks.find((tick) => tick > this.now);
      this.snoozeReminder(option, nextTick ?? dueTicks.at(-1));
    }
  }

  /** Applies a new time or zone. A snooze that waits for the reminder time moves with it. */
  changeSetting({ timeOfDay, timeZone }, deliveredUntil) {
    const { snoozeTick } = this.stretch;
    const snoozeDay = this.getDay(snoozeTick);
    const isSnoozeMoved =
      snoozeTick > deliveredUntil && this.isReminderTime(snoozeTick);
    this.stretch.timeOfDay = timeOfDay;
    this.timeZone = timeZone;
    this.undeliveredTicks = [];
    if (isSnoozeMoved) {
      this.stretch.snoozeTick = this.findReminderTick(snoozeDay);
    }
  }

  changeReminderTime(timeOfDay) {
    if (this.isActive(this.now) && timeOfDay !== this.stretch.timeOfDay) {
      this.stretch.lastRemindedDay = 0;
      this.changeSetting({ timeOfDay, timeZone: this.timeZone }, this.now);
    }
  }

  changeTimeZone(timeZone) {
    if (this.stretch && timeZone !== this.timeZone) {
      const { timeOfDay, snoozeTick, lastRemindedDay } = this.stretch;
      const deliveredUntil = (this.undeliveredTicks[0] ?? this.now + 1) - 1;
      const day = this.getDay(deliveredUntil);
      const tick = this.findReminderTick(day);
      const isReminded = tick <= deliveredUntil || tick < snoozeTick;
      this.stretch.lastRemindedDay = Math.max(
        lastRemindedDay,
        isReminded ? day : day - 1,
      );
      this.changeSetting({ timeOfDay, timeZone }, deliveredUntil);
    }
    this.timeZone = timeZone;
  }

  /** The OS delivers `delayTicks` late. What is still undelivered on a later day is dropped. */
  advanceTime({ tickCount, delayTicks }) {
    const dueTicks = [
      ...this.undeliveredTicks,
      ...listTicks(this.now + 1, this.now + tickCount).filter((tick) =>
        this.isDue(tick),
      ),
    ];
    this.now += tickCount;
    const isDelivered = (tick) => tick + delayTicks <= this.now;
    this.deliveredTicks.push(...dueTicks.filter(isDelivered));
    this.undeliveredTicks = dueTicks.filter(
      (tick) =>
        !isDelivered(tick) && this.getDay(tick) === this.getDay(this.now),
    );
  }
}
