import { SettingsScreen } from '../../features/settings/settings-screen';
import { createUnitRoute } from '../../features/units/unit-scope';

export default createUnitRoute(SettingsScreen);
