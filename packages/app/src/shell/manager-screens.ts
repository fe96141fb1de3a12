// Loaded as one piece when first needed, so that a worker's phone starts without them.
export { ApprovalsScreen } from '../approvals/ApprovalsScreen.tsx';
export { PersonWeekScreen } from '../approvals/PersonWeek.tsx';
export { CustomerScreen } from '../customers/CustomerScreen.tsx';
export { CustomersScreen } from '../customers/CustomersScreen.tsx';
export { InviteScreen } from '../team/InviteScreen.tsx';
export { PersonScreen } from '../team/PersonScreen.tsx';
export { TeamScreen } from '../team/TeamScreen.tsx';
