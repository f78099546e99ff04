import { boolean, object, string } from 'yup';
import {
  createMessage,
  documentId,
  INVALID_MESSAGE,
  isoDate,
  LANGUAGE_CODES,
  nullWhenEmpty,
  REQUIRED_MESSAGE,
  requiredText,
} from '../common/index.js';
import { pairingRequestSchema } from '../pairing/index.js';
import { typedDecimal, typedInteger } from './numberSchemas.js';

const MAX_CYCLE_SEC = 86_400;
const MAX_PLANNED_QUANTITY = 9_999_999;
const MAX_SEQUENCE_NUMBER = 99_999;

export const REASON_KINDS = ['downtime', 'reject', 'rework', 'scrap'];

function cycleSeconds() {
  return typedDecimal()
    .moreThan(0, createMessage('setup:validation.aboveZero'))
    .max(MAX_CYCLE_SEC, createMessage('setup:validation.cycleTooLong'));
}

export const machineSchema = object({
  code: requiredText(20),
  name: requiredText(60),
  ideal_cycle_sec: cycleSeconds(),
});

export const operatorSchema = object({
  badge_no: requiredText(20),
  full_name: requiredText(80),
  active: boolean().default(true),
  language: nullWhenEmpty(string().oneOf(LANGUAGE_CODES, INVALID_MESSAGE)),
});

export const workOrderSchema = object({
  number: requiredText(40),
  product: requiredText(120),
  qty_ordered: typedInteger(1, MAX_PLANNED_QUANTITY),
  due_date: nullWhenEmpty(isoDate()),
});

export const jobCardSchema = object({
  work_order_id: documentId(),
  operation: requiredText(80),
  seq: typedInteger(0, MAX_SEQUENCE_NUMBER),
  machine_id: nullWhenEmpty(documentId()),
  shift_id: nullWhenEmpty(documentId()),
  assigned_operator_id: nullWhenEmpty(documentId()),
  qty_planned: typedInteger(1, MAX_PLANNED_QUANTITY),
  ideal_cycle_sec: nullWhenEmpty(cycleSeconds()),
});

export const reasonSchema = object({
  kind: string().oneOf(REASON_KINDS, INVALID_MESSAGE).required(REQUIRED_MESSAGE),
  label: requiredText(40),
  planned: boolean()
    .default(false)
    .when('kind', ([kind], schema) =>
      kind === 'downtime' ? schema : schema.transform(() => false),
    ),
  icon: nullWhenEmpty(string().matches(/^[a-z-]{1,40}$/, INVALID_MESSAGE)),
});

export const kioskLabelSchema = pairingRequestSchema.pick(['device_label']);
