import { httpClient } from "./httpClient";

export const HOME_RESOURCE = {
  name: "home",
  isPersisted: true,
  fetchData: (params) => httpClient.get("/home", { params }),
};
