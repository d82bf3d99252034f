import { createRequiredContext } from '../../state/createRequiredContext';
import type { AccountStorage } from './createAccountStorage';

export const [AccountStorageContext, useAccountStorage] =
  createRequiredContext<AccountStorage>('AccountStorageContext');
