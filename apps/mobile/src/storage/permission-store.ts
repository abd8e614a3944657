// SLOT
export class PermissionStore {}
