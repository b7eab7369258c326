const REPOSITORY_URL = "https://github.com/openaccountants/openaccountants";

export function createGuideSource(guideName) {
  return {
    name: `OpenAccountants guide “${guideName}”`,
    url: `${REPOSITORY_URL}/blob/9c898570d/agent-skills/${guideName}/SKILL.md`,
  };
}
