export * from "./photoTrips.js";
