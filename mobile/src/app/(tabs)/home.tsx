import { HomeScreen } from '../../features/door/home-screen';
import { createUnitRoute } from '../../features/units/unit-scope';

export default createUnitRoute(HomeScreen);
