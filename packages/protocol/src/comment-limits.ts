// Apart from the schemas, so that the link page can read them without zod.

export const COMMENT_LIMITS = {
  textLength: 2000,
  authorNameLength: 60,
  commentsPerThread: 200,
  /** Each link has its own allowance, and so has the team. */
  commentsPerAudience: 5000,
  visitorWritesPerMinute: 30,
  memberWritesPerMinute: 120,
} as const;

/** Carries a random secret of the visitor's browser, which proves that a comment is theirs. */
export const VISITOR_KEY_HEADER = "Visitor-Key";

/** The `topic` of a link event that announces changed comments. */
export const COMMENTS_TOPIC = "comments";
