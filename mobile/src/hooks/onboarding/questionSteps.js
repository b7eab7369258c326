const isMoving = (answers) => answers.moving === "yes";

/** The onboarding questions as useStepFlow steps. A follow-up names its question in parentId. */
export const QUESTION_STEPS = [
  { id: "citizenships", isAnswered: (answers) => answers.citizenships.length > 0 },
  { id: "taxResidence", isAnswered: (answers) => answers.taxResidence },
  { id: "helpTopics", isAnswered: (answers) => answers.helpTopics.length > 0 },
  { id: "moving", isAnswered: (answers) => answers.moving },
  {
    id: "moveCountry",
    parentId: "moving",
    isIncluded: isMoving,
    isAnswered: (answers) => answers.moveCountry,
  },
  { id: "moveDate", parentId: "moving", isIncluded: isMoving },
];
