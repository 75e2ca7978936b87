import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  blankAsNull,
  blankOr,
  daySchema,
  idSchema,
  lineSchema,
  requiredLineSchema,
} from './inputs';
import { editShape, type SyncedRecord } from './synced';

const eventShape = {
  name: requiredLineSchema('The event name', LIMITS.eventName),
  start_date: daySchema,
  end_date: blankOr(daySchema),
  location: blankAsNull(lineSchema('The location', LIMITS.shortText)),
};

export const ENDS_BEFORE_START = "An event can't end before it starts.";

export const hasDatesInOrder = (event: { start_date: string; end_date: string | null }) =>
  event.end_date === null || event.end_date >= event.start_date;

const datesOutOfOrder = { error: ENDS_BEFORE_START, path: ['end_date'] };

export const eventFieldsSchema = z.object(eventShape).refine(hasDatesInOrder, datesOutOfOrder);
export type EventFields = z.output<typeof eventFieldsSchema>;

/** A trade show or conference. Not called `Event`, which the platform has taken. */
export type TeamEvent = SyncedRecord & EventFields & { status: 'active' | 'deleted' };

export const newEventSchema = z
  .object({
    ...eventShape,
    id: idSchema,
    end_date: eventShape.end_date.default(null),
    location: eventShape.location.default(null),
  })
  .refine(hasDatesInOrder, datesOutOfOrder);
export type NewEvent = z.output<typeof newEventSchema>;

export const eventEditSchema = z.object(eventShape).partial().extend(editShape);
export type EventEdit = z.output<typeof eventEditSchema>;
