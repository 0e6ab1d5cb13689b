import { RenameUnitScreen } from '../features/settings/rename-unit-screen';
import { createUnitRoute } from '../features/units/unit-scope';

export default createUnitRoute(RenameUnitScreen);
