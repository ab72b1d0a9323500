import { useSelector } from 'react-redux';

import { selectDeviceAccounts } from '../state/deviceAccountsSlice';

/** The class accounts that have used this device. */
export function useDeviceAccounts() {
  return useSelector(selectDeviceAccounts);
}
