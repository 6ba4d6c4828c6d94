import { useProfile } from '@/hooks/common/useAccount';
import { hasPermission, type Permission } from '@/utils/account/permissions';

export function usePermission(permission: Permission): boolean {
  return hasPermission(useProfile(), permission);
}
