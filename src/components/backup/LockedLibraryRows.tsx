import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { LibraryTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { getMissingPasswordSide, type PasswordRequest } from '@/services/backup/mergePasswords';

import { MergePasswordDialog } from './MergePasswordDialog';

interface LockedLibraryRowsProps {
  /** One for each library that needs a password. */
  requests: PasswordRequest[];
  /** The ids of those whose password has not been entered. */
  skippedIds: string[];
  onVerified: (request: PasswordRequest) => void;
}

const TILE_SIZE = 36;

export function LockedLibraryRows({
  requests,
  skippedIds,
  onVerified,
}: LockedLibraryRowsProps): ReactElement {
  const [openRequest, setOpenRequest] = useState<PasswordRequest | null>(null);

  const handleResult = (request: PasswordRequest | null): void => {
    const isComplete = request !== null && getMissingPasswordSide(request) === null;
    setOpenRequest(isComplete ? null : request);
    if (isComplete) onVerified(request);
  };

  return (
    <>
      <RowGroup title="Locked libraries">
        {requests.map((request) => {
          const { id, name, icon } = request.phoneLibrary;
          const rowProps = { label: name, leading: <LibraryTile icon={icon} size={TILE_SIZE} /> };
          return skippedIds.includes(id) ? (
            <Row
              key={id}
              {...rowProps}
              hasChevron
              description="Enter its password to include it"
              onPress={() => setOpenRequest(request)}
            />
          ) : (
            <Row
              key={id}
              {...rowProps}
              description="Password accepted"
              trailing={<Icon name="check-circle" color="success" />}
            />
          );
        })}
      </RowGroup>
      {openRequest && (
        <MergePasswordDialog
          key={getMissingPasswordSide(openRequest)}
          request={openRequest}
          onResult={handleResult}
        />
      )}
    </>
  );
}
