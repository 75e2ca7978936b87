import type { Contact } from '@cardhaul/domain';
import { unparse } from 'papaparse';
import { csvColumns, type Crm, type TeamRecords } from './csvColumns';

// Without it, Excel reads the file in a legacy encoding and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's own pattern also takes a leading tab, which only `keepDigits` can put in a cell.
const FORMULA_START = /^[=+\-@＝＋－＠]/;

export function contactsCsv(contacts: Contact[], records: TeamRecords, crm: Crm): string {
  const columns = csvColumns(records);
  const headings = columns.map((column) => column[crm]);
  const rows = contacts.map((contact) => columns.map((column) => column.cell(contact)));
  return (
    BYTE_ORDER_MARK + unparse([headings, ...rows], { quotes: true, escapeFormulae: FORMULA_START })
  );
}
