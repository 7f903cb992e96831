import { useEffect } from 'react';
import { useRead } from '../../hooks/useRead';
import { stayOpen } from '../../stores/lockStore';
import { useSession } from '../../stores/sessionStore';

// The time to lock is in the register, which a launch cannot read until it knows whether to lock.
const LockWatch = () => {
  const lockMinutes = useRead('/settings').data?.lockMinutes;
  const isLocked = useSession((session) => session.isLocked);
  useEffect(() => void (lockMinutes && !isLocked && stayOpen(lockMinutes)), [isLocked, lockMinutes]);
  return null;
};

export default LockWatch;
