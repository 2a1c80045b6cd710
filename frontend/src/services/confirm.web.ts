import { useQuestion, type Question } from '@/store/question';

export function askToConfirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useQuestion.setState({ open: null });
      resolve(isConfirmed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}
