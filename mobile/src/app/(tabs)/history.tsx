import { HistoryScreen } from '../../features/history/history-screen';
import { createUnitRoute } from '../../features/units/unit-scope';

export default createUnitRoute(HistoryScreen);
