export { useAccount, useSaveAvatar, useUpdateAccount, type Account } from './use-account';
