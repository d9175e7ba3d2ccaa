import { getFollowUpState, listOpenCases } from './caseRecords';
import type { Handlers, RequestContext } from './fakeDatabase';
import { checkLength, requireFound, requireManager, requireValidFields } from './requestRules';
import type { Profile } from '../../../mobile/src/domain/models';

const maxPasswordBytes = 72;

function listProfilesByName({ database }: RequestContext): Profile[] {
  return database.accounts
    .map(({ profile }) => profile)
    .sort((first, second) => first.display_name.localeCompare(second.display_name));
}

export function listActiveStaff(context: RequestContext): Profile[] {
  return listProfilesByName(context).filter(
    (profile) => profile.active && profile.store_id === context.user.store_id,
  );
}

export function createStaffHandlers(
  context: RequestContext,
): Handlers<'getProfile' | 'changePassword' | 'listStaff' | 'listWorkloads'> {
  const { database, user } = context;
  return {
    getProfile: () => user,

    changePassword({ current_password: currentPassword, new_password: newPassword }) {
      const account = requireFound(
        database.accounts.find(({ profile }) => profile.id === user.id),
        'account',
      );
      requireValidFields({
        current_password: currentPassword === account.password ? undefined : 'incorrect',
        new_password:
          Buffer.byteLength(newPassword) > maxPasswordBytes
            ? 'too_long'
            : checkLength(newPassword, 8, maxPasswordBytes),
      });
      account.password = newPassword;
    },

    listStaff: () =>
      listActiveStaff(context).map(({ id, display_name, role }) => ({ id, display_name, role })),

    listWorkloads() {
      requireManager(context);
      const activeStaff = listActiveStaff(context);
      return listProfilesByName(context)
        .map((profile) => {
          const records = listOpenCases(context).filter(
            (record) => record.assignee_id === profile.id,
          );
          return {
            id: profile.id,
            display_name: profile.display_name,
            role: profile.role,
            has_left: !activeStaff.includes(profile),
            open_count: records.length,
            overdue_count: records.filter(
              (record) => getFollowUpState(context, record) === 'overdue',
            ).length,
          };
        })
        .filter((workload) => !workload.has_left || workload.open_count > 0)
        .sort(
          (first, second) =>
            Number(second.has_left) - Number(first.has_left) ||
            second.open_count - first.open_count,
        );
    },
  };
}
