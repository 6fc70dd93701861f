export const FIXED_DRAFT = {
  title: "Sofa",
  description: "Sofa, as pictured.",
  category: "furniture",
  condition: "n/a",
  subject: "a sofa",
  alternatives: ["Armchair", "Sofa bed"],
};

/** Returns FIXED_DRAFT, or rejects with `error` once a test sets it. */
export function createFakeDraftGenerator() {
  return {
    error: null,
    requests: [],
    async generateDraft(request) {
      this.requests.push(request);
      if (this.error) throw this.error;
      return FIXED_DRAFT;
    },
    getModelStatus: () => "ready",
    close: async () => {},
  };
}
