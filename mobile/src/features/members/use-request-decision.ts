import { type Member, routes } from '@foyerkey/protocol';
import { callRoute } from '../../api/client';
import { refreshResource } from '../../api/query-client';
import { type ApiMutation, useApiMutation } from '../../api/use-api-mutation';
import { waitForDoubleTapTimeout } from '../../components/double-tap';
import { showToast } from '../../components/toast-store';

const ROUTES_BY_STATUS = { approved: routes.approveMembership, rejected: routes.rejectMembership };

export interface RequestDecision {
  request: Member;
  status: keyof typeof ROUTES_BY_STATUS;
}

export function useRequestDecision(): ApiMutation<RequestDecision> {
  return useApiMutation({
    mutationFn: ({ request, status }: RequestDecision) =>
      callRoute(ROUTES_BY_STATUS[status], { params: { membershipId: request.id } }),
    onSuccess: async (_response, { request, status }) => {
      const detail = status === 'approved' ? 'They can open the door now.' : 'You can still approve them later.';
      showToast({ tone: 'success', message: `${request.displayName} ${status}.`, detail });
      await refreshResource(request.unitId, 'members');
      await waitForDoubleTapTimeout();
    },
  });
}
