import { useNavigation } from "@react-navigation/native";
import Row from "../ui/Row";

/** A Row that opens the route routeName. */
export default function MenuRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <Row {...rowProps} onPress={() => navigation.navigate(routeName)} />;
}
