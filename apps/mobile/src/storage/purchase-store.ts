// SLOT
export class PurchaseStore {}
