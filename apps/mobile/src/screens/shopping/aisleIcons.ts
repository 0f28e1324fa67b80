import Beef from 'lucide-react-native/icons/beef'
import Carrot from 'lucide-react-native/icons/carrot'
import Milk from 'lucide-react-native/icons/milk'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Snowflake from 'lucide-react-native/icons/snowflake'
import Wheat from 'lucide-react-native/icons/wheat'

export const AISLE_ICONS = {
  produce: Carrot,
  meat_fish: Beef,
  dairy: Milk,
  grocery: Wheat,
  frozen: Snowflake,
  other: ShoppingBag,
}
