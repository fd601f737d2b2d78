export { useAccount, useSaveAvatar, useUpdateAccount } from './use-account';
