import { TagsScreen } from '../../features/tags/tags-screen';
import { createUnitRoute } from '../../features/units/unit-scope';

export default createUnitRoute(TagsScreen);
