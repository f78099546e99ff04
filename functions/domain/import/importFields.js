import {
  jobCardSchema,
  machineSchema,
  operatorSchema,
  workOrderSchema,
} from '../setup/masterDataSchemas.js';

const defineRequired = (name, type, schema) => ({ name, type, schema, isRequired: true });
const defineOptional = (name, type, schema) => ({ name, type, schema, isRequired: false });

/**
 * The fields that a column can fill, for each kind of import. `type` says how a cell is read, and
 * `schema`, where there is one, is the rule that the setup form applies to the same value.
 */
export const IMPORT_FIELDS = {
  'job-cards': [
    defineRequired('work_order_number', 'identifier', workOrderSchema.fields.number),
    defineOptional('product', 'text', workOrderSchema.fields.product),
    defineRequired('operation', 'text', jobCardSchema.fields.operation),
    defineOptional('seq', 'integer', jobCardSchema.fields.seq),
    defineOptional('machine', 'identifier'),
    defineRequired('qty_planned', 'integer', jobCardSchema.fields.qty_planned),
    defineOptional('due_date', 'date'),
    defineOptional('ideal_cycle_sec', 'decimal', jobCardSchema.fields.ideal_cycle_sec),
    defineOptional('total_time_min', 'decimal'),
    defineOptional('qty_ordered', 'integer', workOrderSchema.fields.qty_ordered),
    defineOptional('shift', 'text'),
    defineOptional('operator', 'identifier'),
    defineOptional('status', 'text'),
  ],
  operators: [
    defineRequired('badge_no', 'identifier', operatorSchema.fields.badge_no),
    defineRequired('full_name', 'text', operatorSchema.fields.full_name),
    defineOptional('active', 'boolean'),
    defineOptional('language', 'language'),
  ],
  machines: [
    defineRequired('code', 'identifier', machineSchema.fields.code),
    defineRequired('name', 'text', machineSchema.fields.name),
    defineRequired('ideal_cycle_sec', 'decimal', machineSchema.fields.ideal_cycle_sec),
  ],
};

export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);
