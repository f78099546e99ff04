/**
 * The column names that each field is recognised by, best first. They cover the template in each
 * of the app's languages, ERPNext's labels and field names, and common spreadsheet headings.
 * Case, accents, spaces and punctuation are ignored.
 */
const CYCLE_LABELS =
  'Ideal cycle (seconds), Ideal cycle sec, Ideal cycle (s), Ideal cycle time (s), ' +
  'Ideal cycle time (seconds), Ideal cycle time, Ideal cycle, Cycle time (s), Cycle time (sec), ' +
  'Cycle time (seconds), Cycle time, Cycle (s), Cycle sec, Ciclo ideal (segundos), Ciclo ideal, ' +
  'Tiempo de ciclo, الدورة المثالية (ثوانٍ), زمن الدورة';

const LABEL_LISTS = {
  'job-cards': {
    work_order_number:
      'Work order, Work order number, Work order no, Work order ID, WO, WO number, WO no, ' +
      'Production order, Manufacturing order, Order number, Order no, Order, Job number, Job, ' +
      'Orden de trabajo, Orden de fabricación, Orden, أمر العمل',
    product:
      'Product, Product name, Item name, Part name, Production item, Item, Item code, Part, ' +
      'Part number, Article, Description, Producto, Artículo, المنتج',
    operation: 'Operation, Operation name, Process, Activity, Task, Operación, العملية',
    seq:
      'Step, Step number, Step no, Sequence ID, Sequence, Seq, Operation number, Operation no, ' +
      'Op no, Paso, Secuencia, الخطوة',
    machine:
      'Machine, Machine code, Workstation, Work center, Work centre, Resource, Máquina, الآلة',
    qty_planned:
      'Planned quantity, Planned qty, Qty planned, Quantity planned, Qty to manufacture, ' +
      'For quantity, Quantity, Qty, Cantidad planificada, Cantidad, الكمية المخططة, الكمية',
    due_date:
      'Due date, Due, Expected end date, Expected delivery date, Planned end date, ' +
      'Delivery date, Deadline, End date, Fecha de entrega, Fecha límite, تاريخ التسليم',
    ideal_cycle_sec: CYCLE_LABELS,
    total_time_min:
      'Total time (minutes), Total time (min), Expected time required (in mins), Time required, ' +
      'Tiempo total (minutos), الوقت الإجمالي (دقائق)',
    qty_ordered:
      'Order quantity, Order qty, Qty ordered, Ordered quantity, Cantidad pedida, كمية الأمر',
    shift: 'Shift, Shift name, Turno, الوردية',
    operator: 'Operator, Assigned operator, Assigned to, Operator badge, Badge, Operario, المشغّل',
    status: 'Status, State, Estado, الحالة',
  },
  operators: {
    badge_no:
      'Badge, Badge number, Badge no, Badge ID, Employee number, Employee no, Employee ID, ' +
      'Personnel number, Attendance device ID (biometric/RF tag ID), ID, Credencial, ' +
      'Número de empleado, رقم الشارة',
    full_name:
      'Full name, Employee name, Operator name, Name, Operator, Employee, Nombre completo, ' +
      'Nombre, الاسم الكامل, الاسم',
    active: 'Active, Is active, Enabled, Status, Activo, Estado, نشط, الحالة',
    language: 'Language, Idioma, اللغة',
  },
  machines: {
    code:
      'Code, Machine code, Machine ID, Machine number, Machine no, ID, Machine, Workstation, ' +
      'Código, الرمز',
    name: 'Name, Machine name, Workstation name, Description, Nombre, الاسم',
    ideal_cycle_sec: CYCLE_LABELS,
  },
};

export function getColumnLabels(kind, fieldName) {
  return LABEL_LISTS[kind][fieldName].split(', ');
}
