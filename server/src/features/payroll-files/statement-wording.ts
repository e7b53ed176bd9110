import type { Language } from '@callmark/contract';

const en = {
  title: 'Pay statement',
  notice:
    'All amounts are before tax. This is not a payslip: your agency’s payroll issues that, with tax and other deductions.',
  footer: 'Before tax. Not a payslip.',
  payrollRef: 'Payroll reference',
  period: 'Period',
  paid: 'Paid',
  due: 'Due',
  status: 'Status',
  pending: 'Not paid yet',
  description: 'Description',
  hours: 'Hours',
  rate: 'Rate',
  amount: 'Amount',
  correction: 'correction',
  otherPay: 'Other pay',
  wages: 'Pay before tax',
  expenses: 'Expenses repaid',
  total: 'Total before tax',
  questions: 'If something looks wrong, contact your agency.',
  elements: {
    basic: 'Basic pay',
    minimum: 'Minimum hours top-up',
    premium: 'Premium',
    overtime: 'Overtime extra',
    doubleTime: 'Double time extra',
    cancellation: 'Cancellation pay',
    adjustment: 'Adjustment',
    holiday: 'Holiday pay',
    expense: 'Expense',
    other: 'Other pay',
  },
  categories: {
    travel: 'Travel',
    meals: 'Meals',
    parking: 'Parking',
    other: 'Other',
  },
};

export type StatementWording = typeof en;

const es: StatementWording = {
  title: 'Detalle del pago',
  notice:
    'Todos los importes son antes de impuestos. Esto no es una nómina: tu agencia la emite aparte, con los impuestos y demás deducciones.',
  footer: 'Antes de impuestos. No es una nómina.',
  payrollRef: 'Referencia de nómina',
  period: 'Periodo',
  paid: 'Pagado',
  due: 'Fecha prevista',
  status: 'Estado',
  pending: 'Aún sin pagar',
  description: 'Concepto',
  hours: 'Horas',
  rate: 'Tarifa',
  amount: 'Importe',
  correction: 'corrección',
  otherPay: 'Otros conceptos',
  wages: 'Salario bruto',
  expenses: 'Gastos reembolsados',
  total: 'Total antes de impuestos',
  questions: 'Si algo no cuadra, habla con tu agencia.',
  elements: {
    basic: 'Salario base',
    minimum: 'Complemento de horas mínimas',
    premium: 'Plus',
    overtime: 'Recargo por horas extra',
    doubleTime: 'Recargo por horas dobles',
    cancellation: 'Compensación por cancelación',
    adjustment: 'Ajuste',
    holiday: 'Vacaciones',
    expense: 'Gasto',
    other: 'Otro concepto',
  },
  categories: {
    travel: 'Transporte',
    meals: 'Comidas',
    parking: 'Aparcamiento',
    other: 'Otros',
  },
};

export const STATEMENT_WORDING: Record<Language, StatementWording> = { en, es };
