import { MembersScreen } from '../../features/members/members-screen';
import { createUnitRoute } from '../../features/units/unit-scope';

export default createUnitRoute(MembersScreen);
