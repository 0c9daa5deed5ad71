import { common } from '../../store/model/text/common';
import { Dialog } from './Dialog';
import { SettingsButton } from './SettingsButton';
import type { Label } from './useWords';

export function PermissionDialog({ reason, onClose }: { reason: Label; onClose: () => void }) {
  return (
    <Dialog title={common.permissionNeeded} message={reason} closeLabel={common.close} onClose={onClose}>
      <SettingsButton />
    </Dialog>
  );
}
