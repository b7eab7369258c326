import { getCountryName } from "@bideworth/domain/countries";
import { searchByName } from "@bideworth/domain/text";
import { useState } from "react";
import { INSTITUTIONS_RESOURCE } from "../../services/connectionService";
import useResource from "../useResource";

export default function useInstitutionSearch() {
  const resource = useResource(INSTITUTIONS_RESOURCE);
  const [query, setQuery] = useState("");
  const institutions = searchByName(
    resource.data?.institutions ?? [],
    query,
    ({ name, countryCode }) => [name, getCountryName(countryCode)],
  );
  return { resource, query, setQuery, institutions };
}
