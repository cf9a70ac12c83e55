// An in-memory ledger that restates the accounting rules and shares no code with `core`.

const COMPARED_FIELDS = ['type', 'accountId', 'amount', 'date', 'personId', 'reference'];
const MILLISECONDS_PER_DAY = 86_400_000;

export class LedgerModel {
  records = [];

  constructor(accounts) {
    this.accounts = accounts;
  }

  hasMatch(record) {
    return this.records.some(
      (other) =>
        other !== record &&
        other.status === 'active' &&
        ['type', 'accountId', 'amount'].every((field) => other[field] === record[field]) &&
        Math.abs(Date.parse(other.date) - Date.parse(record.date)) <= MILLISECONDS_PER_DAY &&
        ['personId', 'reference'].some((field) => record[field] !== null && other[field] === record[field]),
    );
  }

  checkDuplicate(record) {
    record.duplicateFlag = this.hasMatch(record) ? 'suspected' : 'none';
  }

  unflagUnmatched() {
    for (const record of this.records) {
      if (record.duplicateFlag === 'suspected' && !this.hasMatch(record)) {
        record.duplicateFlag = 'none';
        record.auditActions.push('update');
      }
    }
  }

  createRecord(id, fields) {
    const record = { ...fields, id, status: 'active', auditActions: ['create'] };
    this.records.push(record);
    this.checkDuplicate(record);
  }

  editRecord(record, fields) {
    const changedFields = Object.keys(fields).filter((field) => record[field] !== fields[field]);
    if (record.status === 'void' || changedFields.length === 0) return;
    Object.assign(record, fields);
    record.auditActions.push('update');
    if (changedFields.some((field) => COMPARED_FIELDS.includes(field))) this.checkDuplicate(record);
    this.unflagUnmatched();
  }

  voidRecord(record) {
    if (record.status === 'void') return;
    Object.assign(record, { status: 'void', duplicateFlag: 'none' });
    record.auditActions.push('void');
    this.unflagUnmatched();
  }

  restoreRecord(record) {
    if (record.status === 'active') return;
    record.status = 'active';
    record.auditActions.push('restore');
    this.checkDuplicate(record);
  }

  clearFlag(record) {
    if (record.duplicateFlag !== 'suspected') return;
    record.duplicateFlag = 'cleared';
    record.auditActions.push('update');
  }

  getBalance({ id, openingBalance, openingDate }) {
    let balance = openingBalance;
    for (const { status, date, type, amount, accountId, toAccountId } of this.records) {
      if (status === 'void' || date < openingDate) continue;
      if (accountId === id) balance += type === 'income' ? amount : -amount;
      if (toAccountId === id) balance += amount;
    }
    return balance;
  }

  getState() {
    const balances = this.accounts.map((account) => this.getBalance(account));
    return {
      balances,
      historyTotal: balances.reduce((total, balance) => total + balance),
      records: this.records.map(({ id, status, duplicateFlag, auditActions }) => ({
        id,
        status,
        duplicateFlag,
        auditActions,
      })),
    };
  }
}
