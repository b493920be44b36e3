import type { CodeRequest, CodeVerification, Session } from '../schemas/auth';
import type {
  AnswerUpdate,
  JoinRequest,
  Participation,
  SaveReceipt,
} from '../schemas/participation';
import type { AccountRating, RatingUpload } from '../schemas/rating';
import type { SubmissionDetail, TestResults } from '../schemas/results';
import type {
  Test,
  TestCreation,
  TestList,
  TestPreview,
  TestUpdate,
  VariantList,
} from '../schemas/sharedTest';
import type { SubmissionReceipt, SubmissionRequest } from '../schemas/submission';

/**
 * One method per route; each rejects only with an ApiError. The client holds no session, so a
 * queued request cannot be sent with the token of whoever signed in later.
 */
export interface ApiClient {
  requestSignInCode(request: CodeRequest): Promise<void>;
  verifySignInCode(request: CodeVerification): Promise<Session>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;

  createTest(token: string, settings: TestCreation): Promise<Test>;
  /** Edits fields, publishes with `{ state: 'open' }` or closes with `{ state: 'closed' }`. */
  updateTest(token: string, testId: string, update: TestUpdate): Promise<Test>;
  deleteTest(token: string, testId: string): Promise<void>;
  listTests(token: string): Promise<TestList>;
  /** The first variant is always the test's own tasks, in the order that the results use. */
  getVariants(token: string, testId: string, variantCount: number): Promise<VariantList>;
  getResults(token: string, testId: string): Promise<TestResults>;
  getSubmission(token: string, testId: string, submissionId: string): Promise<SubmissionDetail>;

  getTestByCode(joinCode: string): Promise<TestPreview>;
  /** Starts the test and its timer, or resumes it. */
  joinTest(token: string, testId: string, request: JoinRequest): Promise<Participation>;
  getParticipation(token: string, testId: string): Promise<Participation>;
  saveAnswers(token: string, testId: string, update: AnswerUpdate): Promise<SaveReceipt>;
  submitTest(token: string, testId: string, request: SubmissionRequest): Promise<SubmissionReceipt>;

  getRating(token: string): Promise<AccountRating>;
  uploadRating(token: string, upload: RatingUpload): Promise<AccountRating>;
}
