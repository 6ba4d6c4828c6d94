import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useClass } from '@/hooks/messages/useClassroom';
import type { RootScreenProps } from '@/navigation/routes';
import { MissingClassScreen } from '@/screens/classes/MissingClassScreen';

import { ClassInfo } from './ClassInfo';
import { ClassManager } from './ClassManager';

export function ClassDetailScreen({ route }: RootScreenProps<'ClassDetail'>) {
  const { formatMessage } = useIntl();
  const canManage = usePermission('class.manage');
  const classRoom = useClass(route.params.classId);
  if (!classRoom) return <MissingClassScreen isLoading={classRoom === undefined} />;
  return (
    <Screen>
      {canManage ? (
        <>
          <StackHeader
            title={classRoom.name}
            subtitle={formatMessage(
              { id: 'classes.detail.schoolYear', defaultMessage: 'School year {schoolYear}' },
              { schoolYear: classRoom.schoolYear },
            )}
          />
          <ClassManager classRoom={classRoom} />
        </>
      ) : (
        <>
          <StackHeader
            title={formatMessage({ id: 'classes.info.title', defaultMessage: 'Class info' })}
          />
          <ClassInfo classRoom={classRoom} />
        </>
      )}
    </Screen>
  );
}
