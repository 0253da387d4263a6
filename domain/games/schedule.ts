// A game's weekly schedule, on the operator's clock.
import { WEEKDAYS, type Weekday } from '../common/dates';
import type { Game } from './game';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

export interface DrawSlot {
  /** The days that share these times. */
  days: Weekday[];
  drawTime: string;
  closingTime: string;
  /** Set where entry closes on an earlier day than the draw. */
  closingDay?: Weekday;
}

function slotOf(game: Game, day: Weekday): DrawSlot {
  const drawTime = game.drawTimes[day] ?? '00:00';
  const [hours, minutes] = drawTime.split(':').map(Number);
  const sinceMidnight = hours * 60 + minutes - game.deadlineOffsetMin;
  const inWeek =
    (WEEKDAYS.indexOf(day) * DAY_MINUTES + sinceMidnight + WEEK_MINUTES) % WEEK_MINUTES;
  const closingTime = [Math.floor(inWeek / 60) % 24, inWeek % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  const closingDay = sinceMidnight < 0 ? WEEKDAYS[Math.floor(inWeek / DAY_MINUTES)] : undefined;
  return { days: [day], drawTime, closingTime, closingDay };
}

export function weeklySchedule(game: Game): DrawSlot[] {
  const slots: DrawSlot[] = [];
  for (const day of WEEKDAYS.filter((each) => game.drawDays.includes(each))) {
    const slot = slotOf(game, day);
    const same = slots.find(({ drawTime }) => drawTime === slot.drawTime && !slot.closingDay);
    if (same) same.days.push(day);
    else slots.push(slot);
  }
  return slots;
}
